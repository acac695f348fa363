from django.conf import settings
from django.contrib import auth
from django.contrib.sessions.backends.db import SessionStore
from django.http import HttpRequest, parse_cookie
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import User
from live.consumers import ChangeConsumer


class SessionChangeConsumer(ChangeConsumer):
    """Authenticates by the session cookie, for pages of this server's own origin only."""

    def load_user(self) -> User:
        headers = {name.decode("latin-1"): value.decode("latin-1") for name, value in self.scope["headers"]}
        origin, host = headers.get("origin"), headers.get("host")
        scheme = "https" if settings.REQUIRE_HTTPS else "http"
        if origin not in [f"{scheme}://{host}", *settings.CSRF_TRUSTED_ORIGINS]:
            raise AuthenticationFailed(f"origin={origin} does not match host={host}")

        # A new SessionStore for each call, so that a sign-out since the handshake is seen.
        request = HttpRequest()
        request.session = SessionStore(parse_cookie(headers.get("cookie", "")).get(settings.SESSION_COOKIE_NAME))
        user = auth.get_user(request)
        if not isinstance(user, User):
            raise AuthenticationFailed("The session is missing, expired or revoked")
        return user
