<div id="attendance" class="stack" data-live="projects timeEntries users">
  <section aria-labelledby="attendance-title">
    <div class="section-header"><h2 id="attendance-title">{% translate "On site now" %}</h2></div>
    {% if project_attendance %}
      <ul class="card attendance-list">
        {% for project, attendance in project_attendance %}
          <li>
            <a class="stretched-link" href="{% url 'today:crew' project.id %}">{{ project.name }}</a>
            <strong>{% blocktranslate with part=attendance.clocked_in_count|floatformat:"g" total=attendance.expected_count|floatformat:"g" %}{{ part }} of {{ total }}{% endblocktranslate %}</strong>
            <progress value="{{ attendance.clocked_in_count }}" max="{{ attendance.expected_count|default:1 }}" aria-hidden="true"></progress>
          </li>
        {% endfor %}
      </ul>
    {% else %}
      <div class="card">{% empty_state "helmet-safety" _("No active projects") _("In the Hourbeam app, open More, then Projects, and put the pin on the site.") %}</div>
    {% endif %}
  </section>

  {% if latest_entries %}
    <section aria-labelledby="clock-ins-title">
      <div class="section-header"><h2 id="clock-ins-title">{% translate "Latest clock-ins" %}</h2></div>
      <ul class="card rows">
        {% for entry in latest_entries %}
          {% url "timesheets:entry" entry.id as entry_url %}
          <li class="row clock-in-row">{% person entry.user url=entry_url detail=entry.project.name %}<span class="muted">{{ entry.in_at|clock_time }}</span></li>
        {% endfor %}
      </ul>
    </section>
  {% endif %}
</div>
