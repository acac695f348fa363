{% extends "office/dialog.html" %}

{% block dialog_class %}narrow{% endblock %}
{% block title %}{% translate "Set pay rate" %}{% endblock %}
{% block subtitle %}{{ person.full_name }}{% endblock %}
