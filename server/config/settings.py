"""Settings, read from the environment. Every default is production's, and no secret has one."""

from pathlib import Path

import django_stubs_ext
import environ
from botocore.config import Config as S3ClientConfig

django_stubs_ext.monkeypatch()

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

DEBUG = env.bool("DEBUG", default=False)
SECRET_KEY = env.str("SECRET_KEY")
FIELD_ENCRYPTION_KEY = env.str("FIELD_ENCRYPTION_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
PUBLIC_URL = env.str("PUBLIC_URL", default=f"https://{ALLOWED_HOSTS[0]}")
APP_STORE_URL = env.str("APP_STORE_URL", default="")
GOOGLE_PLAY_URL = env.str("GOOGLE_PLAY_URL", default="")
ALLOW_ADDITIONAL_COMPANIES = env.bool("ALLOW_ADDITIONAL_COMPANIES", default=False)

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "corsheaders",
    "django_filters",
    "django_htmx",
    "drf_spectacular",
    "pgtrigger",
    "rest_framework",
    "rest_framework.authtoken",
    "common",
    "accounts",
    "projects",
    "faces",
    "alerts",
    "timekeeping",
    "photos",
    "nail_reports",
    "tickets",
    "onboarding",
    "analytics",
    "exports",
    "sync",
    "live",
    "backoffice",
    # After backoffice, which overrides a widget template.
    "django.forms",
]

# The web platform adds its middleware per view, in backoffice/decorators.py.
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "common.middleware.NoStoreMiddleware",
]
# These checks only search MIDDLEWARE for the framing and CSRF protections, which every web view has.
SILENCED_SYSTEM_CHECKS = ["security.W002", "security.W003"]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

TIME_ZONE = "UTC"
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("es", "Español")]

# Transport security

REQUIRE_HTTPS = env.bool("REQUIRE_HTTPS", default=True)
SECURE_SSL_REDIRECT = REQUIRE_HTTPS
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = REQUIRE_HTTPS
CSRF_COOKIE_SECURE = REQUIRE_HTTPS
CORS_ALLOW_ALL_ORIGINS = env.bool("CORS_ALLOW_ALL_ORIGINS", default=False)
# The app reads the server time from this header.
CORS_EXPOSE_HEADERS = ["Date"]

# Request limits. Each process counts requests in its own memory, so a punch needs neither Redis nor a query for it.

MAX_BODY_BYTES = DATA_UPLOAD_MAX_MEMORY_SIZE = 4 * 1024 * 1024
MAX_FILE_BODY_BYTES = 11 * 1024 * 1024
ANONYMOUS_RATE_LIMIT = env.int("ANONYMOUS_RATE_LIMIT", default=300)

CACHES = {
    "default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"},
    "rate_limits": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "LOCATION": "rate_limits",
        "OPTIONS": {"MAX_ENTRIES": 50_000},
    },
}

# PostgreSQL. Persistent connections leak under ASGI, so requests borrow from a pool.

DATABASES = {"default": env.db("DATABASE_URL", engine="common.postgresql")}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 10,
    # Caps the backoff between connection attempts, which would otherwise outlast an outage by minutes.
    "reconnect_timeout": 5,
}

# Redis. Publishing has a short timeout because it runs inside requests.

REDIS_URL = env.str("REDIS_URL")
REDIS_PUBLISH_TIMEOUTS = {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, **REDIS_PUBLISH_TIMEOUTS}]},
    },
}

CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_CONNECTION_MAX_RETRIES = None

# Mail and files

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default=f"Hourbeam <no-reply@{ALLOWED_HOSTS[0]}>")

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))

if s3_bucket := env.str("S3_BUCKET", default=""):
    STORAGES = {
        "default": {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {
                "bucket_name": s3_bucket,
                "endpoint_url": env.str("S3_ENDPOINT_URL"),
                "region_name": env.str("S3_REGION", default="us-east-1"),
                "access_key": env.str("S3_ACCESS_KEY_ID"),
                "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
                # A request holds a pooled database connection while it waits for the storage.
                "client_config": S3ClientConfig(connect_timeout=2, read_timeout=5, retries={"total_max_attempts": 2}),
            },
        },
        "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
    }

# Logging. Without DEBUG, Django's default handlers would only email errors to ADMINS.

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "plain": {
            "class": "common.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"stdout": {"class": "logging.StreamHandler", "stream": "ext://sys.stdout", "formatter": "plain"}},
    "root": {"handlers": ["stdout"], "level": "WARNING"},
    "loggers": {"django": {"handlers": []}},
}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_REDIRECT_STDOUTS = False

# Web platform. Each package in backoffice/ has its own templates, static files and translations.

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "DIRS": sorted(BASE_DIR.glob("backoffice/*/templates")),
        "APP_DIRS": True,
        "OPTIONS": {
            "builtins": ["django.templatetags.i18n", "django.templatetags.static", "backoffice.templatetags.office"],
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    }
]
FORM_RENDERER = "backoffice.forms.OfficeFormRenderer"
FORMAT_MODULE_PATH = "backoffice.formats"
LOCALE_PATHS = sorted(BASE_DIR.glob("backoffice/**/locale"))

STATIC_URL = "/static/"
STATICFILES_DIRS = sorted(BASE_DIR.glob("backoffice/*/static"))
# WhiteNoise serves the source files, so a deployment needs no collectstatic step.
WHITENOISE_USE_FINDERS = True

AUTHENTICATION_BACKENDS = ["backoffice.authentication.OfficeBackend"]
CSRF_FAILURE_VIEW = "backoffice.views.show_csrf_failure"
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]
CONTENT_SECURITY_POLICY = {
    "DIRECTIVES": {
        "default-src": ["'self'"],
        # Chromium draws the icons of date and time inputs from data URLs.
        "img-src": ["'self'", "data:"],
        "form-action": ["'self'"],
        "base-uri": ["'none'"],
        "frame-ancestors": ["'none'"],
        "object-src": ["'none'"],
    }
}

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.CompanyTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["accounts.permissions.IsActiveCompanyMember"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.DepthLimitedJSONParser"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.negotiation.FirstRendererNegotiation",
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "common.pagination.CursorPagination",
    "DEFAULT_SCHEMA_CLASS": "common.schema.ErrorResponseSchema",
    "DEFAULT_THROTTLE_CLASSES": ["common.throttling.AddressThrottle", "common.throttling.UserThrottle"],
    "DEFAULT_THROTTLE_RATES": {"anon": f"{ANONYMOUS_RATE_LIMIT}/min", "user": "3000/min"},
    # DRF ignores X-Forwarded-For. uvicorn applies that header, and only from FORWARDED_ALLOW_IPS.
    "NUM_PROXIES": 0,
    "EXCEPTION_HANDLER": "common.exception_handler.handle_api_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Hourbeam API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    # Without the default hook, enums stay inline, so same-named fields of different models do not collide.
    "POSTPROCESSING_HOOKS": ["drf_spectacular.hooks.postprocess_schema_enum_id_removal"],
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}
