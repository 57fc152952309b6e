from flask_smorest import Blueprint

blueprint = Blueprint("assets", __name__)
