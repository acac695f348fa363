{% extends "office/document.html" %}

{% block scripts %}
  <meta name="htmx-config" content='{"allowEval": false, "allowScriptTags": false, "attributesToSettle": [], "disableInheritance": true, "historyCacheSize": 0, "includeIndicatorStyles": false, "refreshOnHistoryMiss": true, "defaultSettleDelay": 0}'>
  {# Rendering waits for the scripts, because a button ignores clicks until htmx has processed it. #}
  <script src="{% static 'django_htmx/htmx-2.min.js' %}" defer blocking="render"></script>
  <script src="{% static 'office/js/main.js' %}" type="module" blocking="render"></script>
{% endblock %}

{% block body %}
<body data-csrf-token="{{ csrf_token }}"
      data-network-error="{% translate 'Hourbeam could not be reached. Check your connection and try again.' %}"
      data-size-error="{% translate 'This file is too large. Choose a smaller one.' %}"
      data-server-error="{% translate 'Hourbeam had a problem. Try again in a minute.' %}"
      data-discard-label="{% translate 'Discard' %}"
      data-discard-question="{% translate 'Discard what you entered?' %}">
  <a class="skip-link button" href="#page">{% translate "Skip to content" %}</a>
  <header class="sidebar">
    <a class="brand" href="{% url 'today:index' %}">{% include "office/parts/logo.html" %}<span>Hourbeam</span></a>
    {% navigation %}
    {% include "office/parts/account_menu.html" %}
  </header>

  <main id="page" class="page" tabindex="-1">
    <div class="page-header">
      <div class="page-heading">
        <div class="breadcrumb">{% block breadcrumb %}{% endblock %}</div>
        <h1>{{ page_title }}</h1>
        <p class="muted">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="page-actions">{% block actions %}{% endblock %}</div>
    </div>
    {% block content %}{% endblock %}
  </main>

  <dialog id="dialog" class="dialog" aria-labelledby="dialog-title"></dialog>
  {% include "office/parts/confirmation.html" %}
  <div id="toasts" class="toasts" role="status">
    {% for message in messages %}<p class="toast {{ message.level_tag }}">{{ message }}</p>{% endfor %}
  </div>
</body>
{% endblock %}
