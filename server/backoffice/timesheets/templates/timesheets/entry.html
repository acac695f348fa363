{% extends "timesheets/layout.html" %}

{% block title %}{{ entry.user.full_name }}{% endblock %}
{% block subtitle %}{{ entry.in_at|long_date|capfirst }} · {{ request.user.company.time_zone|zone_name }}{% endblock %}
{% block breadcrumb %}
  <a href="{% url 'timesheets:time_card' entry.user_id %}?week={{ entry.in_at|date:'Y-m-d' }}">{% icon "chevron-left" %}{% translate "Time card" %}</a>
{% endblock %}
{% block actions %}{% include "timesheets/parts/entry_actions.html" %}{% endblock %}

{% block content %}
  <div class="columns entry-summary">
    <section class="card">
      <div class="section-header"><h2>{% translate "Time entry" %}</h2>{% include "timesheets/parts/entry_status.html" %}</div>
      {% include "timesheets/parts/entry_values.html" %}
    </section>
    <section class="card">
      <div class="section-header"><h2>{% translate "Flags" %}</h2></div>
      {% if entry.flags %}
        <ul class="rows">{% include "timesheets/parts/flag_rows.html" %}</ul>
      {% else %}
        <p class="row">{% icon_tile "check" "success" %}{% translate "Nothing on this entry was flagged." %}</p>
      {% endif %}
    </section>
  </div>

  <div class="section-header"><h2 id="punches-title">{% translate "Punches" %}</h2></div>
  <section class="card table-card" tabindex="0" aria-labelledby="punches-title">{% include "timesheets/parts/punches.html" %}</section>

  <div class="section-header"><h2>{% translate "History" %}</h2></div>
  <ul class="card rows">
    {% for revision in entry.revisions.all reversed %}
      {% include "timesheets/parts/revision.html" %}
    {% empty %}
      <li class="row muted">{% translate "Nobody has changed this entry." %}</li>
    {% endfor %}
  </ul>
{% endblock %}
