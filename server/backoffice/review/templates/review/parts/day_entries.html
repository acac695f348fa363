{% load time_entries %}
<div class="evidence">
  <div class="section-header">
    <h3>{% translate "Time that day" %}</h3>
    {% if request.user|can_decide_time:person_id %}{% include "timesheets/parts/add_button.html" with button_class="link-button" %}{% endif %}
  </div>
  <ul class="rows">
    {% for entry in day_entries %}
      <li class="row">
        <span class="row-text">
          <a href="{% url 'timesheets:entry' entry.id %}">{{ entry.in_at|time_range:entry.out_at }}</a>
          <small>{{ entry.project.name }} · {{ entry.worked_minutes|duration }}</small>
          {% for entry_break in entry.breaks %}<small>{{ entry_break.type|break_label }} {{ entry_break.start|time_range:entry_break.end }}</small>{% endfor %}
        </span>
        {% include "timesheets/parts/entry_status.html" %}
        {% if request.user|can_decide_time:person_id %}
          {% url "timesheets:edit_entry" entry.id as edit_url %}
          <button class="link-button" {% dialog_attributes edit_url %}>{% translate "Edit" %}</button>
        {% endif %}
      </li>
    {% empty %}
      <li class="row muted">{% translate "No time is recorded on this day." %}</li>
    {% endfor %}
  </ul>
</div>
