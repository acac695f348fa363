{% extends "office/dialog.html" %}

{% block title %}{{ integration.get_target_display }}{% endblock %}
{% block subtitle %}{% translate "A new format applies to the next export. Every file can also be downloaded." %}{% endblock %}

{% block content %}
  {% include "office/forms/errors.html" %}
  <div hx-get="{{ request.path }}" hx-trigger="change" hx-include="find select" hx-target="#format-settings" hx-select="#format-settings" hx-swap="outerHTML" hx-sync="this:replace">
    {{ form.format.as_field_group }}
  </div>
  <div id="format-settings" class="format-settings">
    {% for field in form.setting_fields %}{{ field.as_field_group }}{% endfor %}
  </div>
  {{ form.destination.as_field_group }}
  <div class="email-destination">{{ form.email.as_field_group }}</div>
  <div class="webhook-destination">{{ form.webhook_url.as_field_group }}</div>
{% endblock %}
