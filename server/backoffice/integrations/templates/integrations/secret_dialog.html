{% extends "office/dialog.html" %}

{% block title %}{% translate "Signing secret" %}{% endblock %}
{% block subtitle %}{% translate "The receiver uses it to check that a delivery came from Hourbeam, with any Standard Webhooks library." %}{% endblock %}

{% block content %}
  {% if request.POST.replace %}
    <p class="notice tone-success" role="alert" tabindex="-1">{% icon "circle-check" %}{% translate "This is the new secret. Copy it to the receiver." %}</p>
  {% endif %}
  <input class="webhook-secret" value="{{ integration.webhook_secret }}" aria-labelledby="dialog-title" readonly>
  <button id="copy-secret" class="button" type="button" aria-live="polite" value="{{ integration.webhook_secret }}" data-copied-label="{% translate 'Secret copied' %}">{% icon "copy" %}<span>{% translate "Copy secret" %}</span></button>
{% endblock %}

{% block footer %}
  <button class="button danger" type="button" hx-post="{{ request.path }}" hx-vals='{"replace": "true"}' hx-target="#dialog" hx-confirm="{% translate 'Replace the secret? The receiver will refuse deliveries until it has the new one.' %}">{% translate "Replace secret" %}</button>
  <button class="button primary" type="button" data-close-dialog>{% translate "Done" %}</button>
{% endblock %}
