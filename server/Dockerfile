FROM python:3.11-slim AS base
WORKDIR /app

FROM base AS dependencies
RUN pip install --no-cache-dir "poetry>=2.2,<3"
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM base
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1 MEDIA_ROOT=/data/media
RUN useradd --create-home --uid 1000 hourbeam && install --directory --owner hourbeam "$MEDIA_ROOT"
COPY --from=dependencies /app/.venv .venv
COPY . .
USER hourbeam
EXPOSE 8000
CMD ["uvicorn", "config.asgi:application", "--host", "0.0.0.0", "--lifespan", "off", "--ws-max-size", "1024"]
