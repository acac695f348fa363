from django.http import HttpRequest
from rest_framework.authentication import TokenAuthentication
from rest_framework.authtoken.models import Token
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated

from accounts.models import User


class CompanyTokenAuthentication(TokenAuthentication):
    """Loads the token, its user and the company in one query.

    A deactivated user still authenticates, because `/sync` accepts their queue; the permission classes refuse the rest.
    """

    def authenticate_credentials(self, key: str) -> tuple[User, Token]:
        try:
            token = Token.objects.select_related("user__company").get(key=key)
        except Token.DoesNotExist:
            raise AuthenticationFailed("Token is unknown or revoked.", code="invalid_token") from None
        return token.user, token


def get_actor(request: HttpRequest) -> User:
    """Return the signed-in user of an API or web platform request."""
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user
