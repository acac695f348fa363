{% extends "office/dialog.html" %}

{% block dialog_class %}narrow{% endblock %}
{% block title %}{% translate "Set pay rate" %}{% endblock %}
{% block subtitle %}{{ person.full_name }}{% endblock %}

{% block content %}
  {{ form }}
  {% if "effective_from" not in form.fields %}<small>{% translate "A first rate also prices the hours already worked." %}</small>{% endif %}
{% endblock %}
