import gc
import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# This call sets Django up, so it precedes every import of a model.
http_application = get_asgi_application()

from backoffice.consumers import SessionChangeConsumer  # noqa: E402
from common.body_size import BodySizeMiddleware  # noqa: E402
from config import urls  # noqa: E402, F401  Otherwise the first request would wait for the views to be imported.
from live.routing import create_websocket_application  # noqa: E402

websocket_application = create_websocket_application(("office/live", SessionChangeConsumer))
application = ProtocolTypeRouter({"http": BodySizeMiddleware(http_application), "websocket": websocket_application})

# A full garbage collection would pause every request while it scans the imported modules.
gc.freeze()
