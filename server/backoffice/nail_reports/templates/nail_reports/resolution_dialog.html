{% extends "office/dialog.html" %}
{% load nail_reports %}

{% block title %}{% translate "Resolve issue" %}{% endblock %}
{% block subtitle %}{{ issue.item|item_title }} · {{ issue.item.report.location }} · {% include "nail_reports/parts/measurement.html" with item=issue.item %}{% endblock %}
{% block submit_label %}{% translate "Resolve issue" %}{% endblock %}
