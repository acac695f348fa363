{% extends "review/layout.html" %}

{% block subtitle %}{% translate "A flag never changes the hours. It asks you to approve, edit or void the entry." %}{% endblock %}

{% block results %}
  {% for entry in page %}
    {% url "timesheets:entry" entry.id as entry_url %}
    <article class="card review-card">
      <header>
        <h2>{% person entry.user url=entry_url detail=entry.in_at|long_date|capfirst %}</h2>
        <div class="cluster">{% include "timesheets/parts/entry_actions.html" with size="small" %}</div>
      </header>
      <div class="stack">
        <ul class="rows">{% include "timesheets/parts/flag_rows.html" %}</ul>
        {% include "timesheets/parts/entry_values.html" %}
        {% if entry.edit_reason %}<blockquote class="quotation">{% blocktranslate with reason=entry.edit_reason %}Edited: {{ reason }}{% endblocktranslate %}</blockquote>{% endif %}
      </div>
      <div class="evidence table-card" tabindex="0" role="group" aria-label="{% translate 'Punches' %}">{% include "timesheets/parts/punches.html" %}</div>
    </article>
  {% endfor %}
{% endblock %}

{% block empty_state %}
  {% empty_state "circle-check" _("No flagged entries") _("Missed clock-outs, off-site punches and time recorded by a foreman show up here.") %}
{% endblock %}
