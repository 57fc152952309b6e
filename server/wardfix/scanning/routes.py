from flask_smorest import Blueprint

blueprint = Blueprint("scanning", __name__)
