{% extends "office/dialog.html" %}

{% block title %}{% blocktranslate with number=ticket.number %}Price and approve ticket {{ number }}{% endblocktranslate %}{% endblock %}
{% block subtitle %}{% translate "These amounts cannot be changed after approval." %}{% endblock %}
{% block submit_label %}{% translate "Approve ticket" %}{% endblock %}

{% block content %}
  {% include "office/forms/errors.html" %}
  {% for field in form.list_rate_class_fields %}{{ field.as_field_group }}{% endfor %}
  <fieldset>
    <legend>{% translate "Markups, in percent" %}</legend>
    <div class="field-row">{% for field in form.list_markup_fields %}{{ field.as_field_group }}{% endfor %}</div>
  </fieldset>
  <div class="stack" aria-live="polite" hx-post="{% url 'tickets:totals' ticket.id %}" hx-trigger="input from:closest form delay:200ms" hx-sync="this:replace">
    {% include "tickets/parts/pricing_preview.html" %}
  </div>
{% endblock %}
