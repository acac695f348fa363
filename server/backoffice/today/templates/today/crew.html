{% extends "office/base.html" %}
{% load time_entries %}

{% block title %}{{ status.project.name }}{% endblock %}
{% block subtitle %}{% translate "On site now" %} · {{ status.date|long_date|capfirst }} · {{ request.user.company.time_zone|zone_name }}{% endblock %}
{% block breadcrumb %}<a href="{% url 'today:index' %}">{% icon "chevron-left" %}{% translate "Today" %}</a>{% endblock %}
{% block actions %}{% include "office/parts/live_status.html" %}{% endblock %}

{% block content %}
  <div id="results" class="stack" data-live="projects timeEntries users">
    {% if page %}
      <div class="card table-card">
        <table>
          <thead>
            <tr>
              <th>{% translate "Person" %}</th>
              <th>{% translate "Status" %}</th>
              <th>{% translate "Shift" %}</th>
              <th>{% translate "Flags" %}</th>
              <th class="numeric">{% translate "Hours" %}</th>
            </tr>
          </thead>
          <tbody>
            {% for member in page %}
              {% url "timesheets:time_card" member.user.id as time_card_url %}
              <tr>
                <th scope="row">{% person member.user url=time_card_url %}</th>
                <td>
                  {% if member.state == "working" %}{% chip _("On the clock") "success" %}
                  {% elif member.state == "on_break" %}{% chip _("On break") "primary" %}
                  {% elif member.state == "clocked_out" %}{% chip _("Clocked out") %}
                  {% elif member.state == "other_project" %}{% chip _("On another project") %}
                  {% else %}{% chip _("Not in") %}{% endif %}
                </td>
                <td class="nowrap">{% if member.entries %}{{ member.first_entry.in_at|time_range:member.last_entry.out_at }}{% else %}–{% endif %}</td>
                <td>
                  <div class="chips">
                    {% if member.help_request %}{% chip _("Request for help") "danger" %}{% endif %}
                    {% if member.blocked_attempt.kind == "outside_fence" %}{% chip _("Attempt outside the site") "danger" %}
                    {% elif member.blocked_attempt %}{% chip _("Failed face check") "danger" %}{% endif %}
                    {% include "timesheets/parts/flag_chips.html" with flags=member.flags %}
                  </div>
                </td>
                <td class="numeric">{% if member.entries %}{{ member.worked_minutes|duration }}{% else %}–{% endif %}</td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
      {% pagination page %}
    {% else %}
      {% url "projects:detail" status.project.id as project_url %}
      <div class="card">{% empty_state "users" _("This project has no crew") url=project_url action=_("Put a crew on the project") %}</div>
    {% endif %}
  </div>
{% endblock %}
