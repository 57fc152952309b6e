from flask_smorest import Blueprint

blueprint = Blueprint("statistics", __name__)
