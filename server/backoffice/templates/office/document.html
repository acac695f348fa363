{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    {% capture as page_title %}{% block title %}{% endblock %}{% endcapture %}
    <title>{{ page_title }} · Hourbeam</title>
    <link rel="icon" href="{% static 'office/favicon.svg' %}">
    <link rel="stylesheet" href="{% static 'office/vendor/fontawesome/fontawesome.min.css' %}">
    <link rel="stylesheet" href="{% static 'office/css/base.css' %}">
    <link rel="stylesheet" href="{% static 'office/css/layout.css' %}">
    <link rel="stylesheet" href="{% static 'office/css/cards.css' %}">
    <link rel="stylesheet" href="{% static 'office/css/buttons.css' %}">
    <link rel="stylesheet" href="{% static 'office/css/tables.css' %}">
    <link rel="stylesheet" href="{% static 'office/css/forms.css' %}">
    <link rel="stylesheet" href="{% static 'office/css/overlays.css' %}">
    <link rel="stylesheet" href="{% static 'office/css/print.css' %}" media="print">
    {% block scripts %}{% endblock %}
    {% block head %}{% endblock %}
  </head>
  {% block body %}{% endblock %}
</html>
