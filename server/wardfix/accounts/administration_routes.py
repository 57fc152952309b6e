from flask_smorest import Blueprint

blueprint = Blueprint("administration", __name__, cli_group=None)
