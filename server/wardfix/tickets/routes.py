from flask_smorest import Blueprint

blueprint = Blueprint("tickets", __name__)
