{% extends "office/base.html" %}

{% block title %}{% translate "Today" %}{% endblock %}
