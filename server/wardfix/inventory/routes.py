from flask_smorest import Blueprint

blueprint = Blueprint("inventory", __name__, cli_group=None)
