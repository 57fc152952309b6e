"""Derives a setup code. Neither the database nor SECRET_KEY alone reveals one."""

import hmac

from flask import current_app

# 32 characters, so that a byte maps to one without bias. Omits 0, O, 1 and I, which look alike.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
CODE_LENGTH = 8


def derive_code_text(nonce: bytes) -> str:
    """Return the code as users see it, such as `7KQM-X3TD`."""
    secret_key = current_app.config["SECRET_KEY"].encode()
    digest = hmac.digest(secret_key, b"setup-code:" + nonce, "sha256")
    code = "".join(CODE_ALPHABET[byte % len(CODE_ALPHABET)] for byte in digest[:CODE_LENGTH])
    return f"{code[: CODE_LENGTH // 2]}-{code[CODE_LENGTH // 2 :]}"
