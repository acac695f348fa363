{% extends "timesheets/layout.html" %}
{% load time_entries %}

{% block title %}{{ timesheet.user.full_name }}{% endblock %}
{% block subtitle %}
  {% translate "Time card" %} · {{ week_start|month_day }} – {{ week_end|full_date }} · {{ request.user.company.time_zone|zone_name }}
  {% if timesheet.user.employee_number %}· {% blocktranslate with number=timesheet.user.employee_number %}Employee {{ number }}{% endblocktranslate %}{% endif %}
  <span class="print-only">· {{ request.user.company.name }}</span>
{% endblock %}
{% block breadcrumb %}
  <a href="{% url 'timesheets:index' %}?week={{ week_start.isoformat }}">{% icon "chevron-left" %}{% translate "Timesheets" %}</a>
{% endblock %}

{% block actions %}
  <button class="button" data-print>{% icon "print" %}{% translate "Print" %}</button>
  {% if request.user|can_decide_time:timesheet.user.id %}
    {% include "timesheets/parts/add_button.html" with person_id=timesheet.user.id day=default_day %}
  {% endif %}
  {% if timesheet.approvable_entry_ids %}
    <button class="button primary" hx-post="{% url 'timesheets:approve_selected' %}" name="entry_ids" value="{{ timesheet.approvable_entry_ids|join:' ' }}">
      {% icon "check" %}{% blocktranslate count count=timesheet.approvable_entry_ids|length %}Approve {{ count }} entry{% plural %}Approve {{ count }} entries{% endblocktranslate %}
    </button>
  {% endif %}
{% endblock %}

{% block content %}
  <div class="filters">{% include "timesheets/parts/week_switcher.html" %}</div>

  <div class="stat-tiles">
    {% stat_tile timesheet.worked_minutes|duration _("Total hours") %}
    {% stat_tile timesheet.regular_minutes|duration _("Regular hours") %}
    {% stat_tile timesheet.overtime_minutes|duration _("Overtime hours") tone=timesheet.overtime_minutes|yesno:"warning," %}
    {% stat_tile timesheet.double_time_minutes|duration _("Double-time hours") tone=timesheet.double_time_minutes|yesno:"danger," %}
  </div>

  <section class="card table-card" tabindex="0" aria-label="{% translate 'Time card' %}">
    <table class="time-card">
      <thead>
        <tr>
          <th>{% translate "Day" %}</th>
          <th>{% translate "Shift" %}</th>
          <th>{% translate "Project" %}</th>
          <th>{% translate "Status" %}</th>
          <th class="numeric">{% translate "Regular" context "pay class" %}</th>
          <th class="numeric">{% translate "Overtime" context "pay class" %}</th>
          {% if timesheet.double_time_minutes %}<th class="numeric">{% translate "Double" context "pay class" %}</th>{% endif %}
          <th class="numeric">{% translate "Day total" %}</th>
        </tr>
      </thead>
      {% with has_double_time=timesheet.double_time_minutes %}
        {% for day, entries in days %}
          <tbody>
            {% for entry in entries %}
              <tr>
                {% if forloop.first %}<th class="row-title nowrap" scope="rowgroup" rowspan="{{ entries|length }}">{{ day.date|date:"D"|capfirst }} <span class="month-day">{{ day.date|month_day }}</span></th>{% endif %}
                <td>
                  <span class="row-text">
                    <a href="{% url 'timesheets:entry' entry.id %}">
                      {% if entry.in_at|date:"Y-m-d" != day.date.isoformat %}{{ entry.in_at|weekday_date|capfirst }},{% endif %}
                      {% if entry.voided_at %}<s>{{ entry.in_at|time_range:entry.out_at }}</s>{% else %}{{ entry.in_at|time_range:entry.out_at }}{% endif %}
                    </a>
                    {% for entry_break in entry.breaks %}<small>{{ entry_break.type|break_label }} <span class="nowrap">{{ entry_break.start|time_range:entry_break.end }}</span></small>{% endfor %}
                  </span>
                </td>
                <td><span class="row-text">{{ entry.project.name }}{% if entry.cost_code %}<small>{{ entry.cost_code.code }} {{ entry.cost_code.name }}</small>{% endif %}</span></td>
                <td>{% include "timesheets/parts/entry_status.html" %}</td>
                {% if forloop.first %}{% pay_class_cells day is_decimal=True has_double_time=has_double_time %}{% endif %}
              </tr>
            {% empty %}
              <tr>
                <th class="muted nowrap" scope="row">{{ day.date|date:"D"|capfirst }} <span class="month-day">{{ day.date|month_day }}</span></th>
                <td colspan="3"></td>
                {% pay_class_cells day is_decimal=True has_double_time=has_double_time %}
              </tr>
            {% endfor %}
          </tbody>
        {% endfor %}
        <tfoot>
          <tr>
            <th scope="row" colspan="4">{% translate "Week total" %}</th>
            {% pay_class_cells timesheet is_decimal=True has_double_time=has_double_time %}
          </tr>
        </tfoot>
      {% endwith %}
    </table>
  </section>

  {% if timesheet.signed_off_at %}
    <p class="notice tone-success">{% icon "circle-check" %}{% blocktranslate with name=timesheet.user.full_name date=timesheet.signed_off_at|date_time %}{{ name }} confirmed these hours on {{ date }}.{% endblocktranslate %}</p>
  {% endif %}
  <small>{% translate "A day runs from midnight to midnight. A shift counts once it is clocked out." %} {% translate "Totals add up the minutes first, and round once." %}</small>

  <div class="signature-lines print-only">
    <p>{% translate "Worker’s signature and date" %}</p>
    <p>{% translate "Supervisor’s signature and date" %}</p>
  </div>
{% endblock %}
