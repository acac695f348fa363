"""Tests that cover every route."""
