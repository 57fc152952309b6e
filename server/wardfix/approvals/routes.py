from flask_smorest import Blueprint

blueprint = Blueprint("approvals", __name__)
