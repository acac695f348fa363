{% extends "office/dialog.html" %}

{% block title %}{% translate "Edit settings" %}{% endblock %}
