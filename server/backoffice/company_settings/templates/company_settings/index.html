{% extends "office/base.html" %}

{% block title %}{% translate "Settings" %}{% endblock %}
{% block subtitle %}{% if is_admin %}{% translate "These decide how hours are counted for everyone." %}{% else %}{% translate "Only an admin can change these." %}{% endif %}{% endblock %}

{% block content %}
  <div class="section-header">
    <h2>{% translate "Company" %}</h2>
    {% if is_admin %}
      {% url "company_settings:company" as company_url %}
      <button id="edit-company" class="link-button" {% dialog_attributes company_url %}>{% translate "Edit settings" %}</button>
    {% endif %}
  </div>
  <div class="card stack">
    <dl class="details">
      <dt>{% translate "Company name" %}</dt><dd>{{ company.name }}</dd>
      <dt>{% translate "Time zone" %}</dt><dd>{{ company.time_zone|zone_name|capfirst }}</dd>
      <dt>{% translate "Workweek starts on" %}</dt><dd>{{ week_start_name }}</dd>
      <dt>{% translate "Grace minutes" %}</dt><dd>{{ company.late_grace_min }} min</dd>
    </dl>
    {% if company.calendar_locked_at %}
      <p class="notice tone-neutral">{% icon "lock" %}{% translate "The time zone and the workweek are fixed, because payroll has been exported." %}</p>
    {% endif %}
  </div>

  <div class="section-header">
    <h2>{% translate "Overtime rules" %}</h2>
    {% if is_admin %}
      {% url "company_settings:overtime_rule" as rule_url %}
      <button id="change-rules" class="link-button" {% dialog_attributes rule_url %}>{% translate "Change overtime rules" %}</button>
    {% endif %}
  </div>
  <div class="card table-card">
    <table>
      <thead>
        <tr>
          <th>{% translate "First week" %}</th>
          <th>{% translate "Weekly overtime after" %}</th>
          <th>{% translate "Daily overtime after" %}</th>
          <th>{% translate "Double time after" %}</th>
          <th>{% translate "Seventh-day rule" %}</th>
          <th>{% translate "Status" %}</th>
        </tr>
      </thead>
      <tbody>
        {% for rule in rules %}
          <tr>
            <th scope="row" class="row-title">{% if forloop.last %}{% translate "From the start" %}{% else %}{{ rule.effective_from|full_date }}{% endif %}</th>
            <td>{{ rule.weekly_ot_hours|floatformat:"-2" }} h</td>
            <td>{% if rule.daily_ot_hours %}{{ rule.daily_ot_hours|floatformat:"-2" }} h{% else %}–{% endif %}</td>
            <td>{% if rule.daily_double_time_hours %}{{ rule.daily_double_time_hours|floatformat:"-2" }} h{% else %}–{% endif %}</td>
            <td>{{ rule.seventh_day_rule|yesno|capfirst }}</td>
            <td>
              {% if rule == company.current_overtime_rule %}{% chip _("In effect") "success" %}
              {% elif rule.effective_from > today %}
                <div class="cluster">
                  {% chip _("Scheduled") "primary" %}
                  {% if is_admin %}<button class="link-button text-danger" hx-post="{% url 'company_settings:cancel_overtime_rule' rule.id %}" hx-confirm="{% translate 'Remove these scheduled rules?' %}">{% translate "Remove" %}</button>{% endif %}
                </div>
              {% else %}{% chip _("Replaced") %}{% endif %}
            </td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>

  <div class="section-header"><h2>{% translate "Public pages" %}</h2></div>
  <ul class="card rows">
    <li class="row">
      {% icon_tile "shield-halved" %}
      <span class="row-text"><a href="{% url 'public:privacy' %}">{% translate "Privacy and retention policy" %}</a><small>{% translate "What Hourbeam collects, and when face data is deleted." %}</small></span>
    </li>
    <li class="row">
      {% icon_tile "user-xmark" %}
      <span class="row-text"><a href="{% url 'public:account_deletion' %}">{% translate "Account deletion" %}</a><small>{% translate "Where people can delete their account without the app." %}</small></span>
    </li>
  </ul>
{% endblock %}
