from django.contrib import messages
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django_htmx.http import HttpResponseClientRedirect, trigger_client_event
from django_htmx.middleware import HtmxDetails


def is_htmx_request(request: HttpRequest) -> bool:
    return bool(HtmxDetails(request))


def redirect_browser(request: HttpRequest, url: str) -> HttpResponse:
    """Load `url` as a whole page, also when htmx sent the request."""
    return HttpResponseClientRedirect(url) if is_htmx_request(request) else HttpResponseRedirect(url)


def complete_action(request: HttpRequest, message: str, url: str | None = None) -> HttpResponse:
    """Answer a successful POST: show `message` as a toast, and load `url` or refresh the current page."""
    if url is None and is_htmx_request(request):
        return trigger_client_event(HttpResponse(status=204), "office:saved", {"message": message})
    messages.success(request, message)
    return redirect_browser(request, url or request.get_full_path())
