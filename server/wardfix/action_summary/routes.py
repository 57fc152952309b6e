from flask_smorest import Blueprint

blueprint = Blueprint("action_summary", __name__)
