from flask_smorest import Blueprint

blueprint = Blueprint("settings", __name__)
