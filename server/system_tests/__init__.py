"""Faults and multi-process behavior, on uvicorn, Celery and Redis processes that each test starts itself."""
