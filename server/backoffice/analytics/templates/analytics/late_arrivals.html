{% extends "analytics/rows_base.html" %}

{% block title %}{% translate "Late clock-ins" %}{% endblock %}

{% block content %}
  {% if page %}
    <div class="card table-card">
      <table>
        <thead>
          <tr>
            <th scope="col">{% translate "Person" %}</th>
            <th scope="col">{% translate "Date" %}</th>
            <th scope="col">{% translate "Clock-in" %}</th>
            <th class="numeric" scope="col">{% translate "Late by" %}</th>
          </tr>
        </thead>
        <tbody>
          {% for entry in page %}
            {% url "timesheets:entry" entry.id as entry_url %}
            <tr>
              <th scope="row">{% person entry.user url=entry_url %}</th>
              <td>{{ entry.in_at|weekday_date }}</td>
              <td>{{ entry.in_at|clock_time }}</td>
              <td class="numeric">{% chip entry.late_minutes|stringformat:"d min" "warning" %}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    {% pagination page %}
  {% else %}
    <div class="card">{% empty_state "circle-check" _("Nobody was late") %}</div>
  {% endif %}
{% endblock %}
