{% extends "office/dialog.html" %}

{% block dialog_class %}narrow{% endblock %}
{% block title %}{{ title }}{% endblock %}
