{% extends "office/dialog.html" %}

{% block title %}{{ label.name }}{% endblock %}
{% block subtitle %}{{ scope }}{% endblock %}
{% block submit_label %}{% translate "Save rule" %}{% endblock %}
