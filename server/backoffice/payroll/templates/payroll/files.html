{% extends "payroll/layout.html" %}

{% block content %}{% include "integrations/parts/history.html" %}{% endblock %}
