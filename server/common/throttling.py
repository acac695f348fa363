from typing import Any

from django.core.cache import caches
from django.http import HttpRequest
from rest_framework.throttling import AnonRateThrottle, UserRateThrottle

from common.errors import RateLimitError


class AddressThrottle(AnonRateThrottle):
    cache = caches["rate_limits"]


class UserThrottle(UserRateThrottle):
    cache = caches["rate_limits"]


def enforce_rate_limits(request: HttpRequest) -> None:
    """Apply the API's throttles to a request that DRF does not handle."""
    throttle: Any = UserThrottle() if request.user.is_authenticated else AddressThrottle()
    if not throttle.allow_request(request, view=None):
        raise RateLimitError("throttled", f"The request exceeds rate={throttle.rate}")
