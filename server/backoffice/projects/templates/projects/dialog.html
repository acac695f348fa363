{% extends "office/dialog.html" %}

{% block title %}{{ form.title }}{% endblock %}
{% block subtitle %}{{ project.name }}{% endblock %}
