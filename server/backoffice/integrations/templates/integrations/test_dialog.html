{% extends "office/dialog.html" %}

{% block dialog_class %}narrow{% endblock %}
{% block title %}{% translate "Test delivery" %}{% endblock %}
{% block subtitle %}{{ integration.destination_label }}{% endblock %}

{% block content %}
  {% if error_message %}
    <p class="notice tone-danger" role="alert" tabindex="-1">{% icon "circle-exclamation" %}{{ error_message }}</p>
  {% else %}
    <p class="notice tone-success" role="alert" tabindex="-1">{% icon "circle-check" %}{% translate "The test was sent. It has no file, so nothing can be imported by mistake." %}</p>
  {% endif %}
{% endblock %}

{% block footer %}<button class="button primary" type="button" data-close-dialog>{% translate "Done" %}</button>{% endblock %}
