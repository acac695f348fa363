{% extends "alerts/layout.html" %}

{% block subtitle %}{% translate "Recipients see an alert here and in the app, and get an email if they have not read it." %}{% endblock %}

{% block results %}
  {% for label, rows in groups %}
    {% url "alerts:add_project_rule" rows.0.rule.id as add_url %}
    <section class="card rule-card" aria-label="{{ label.name }}">
      <div class="row">
        {% icon_tile label.icon label.tone %}
        <div class="row-text"><h2>{{ label.name }}</h2><small>{{ label.description }}</small></div>
        <button class="button small" {% dialog_attributes add_url %}>{% icon "plus" %}{% translate "Project rule" %}</button>
      </div>
      <ul class="rows">
        {% for row in rows %}
          {% url "alerts:edit_rule" row.rule.id as edit_url %}
          <li class="row rule-row">
            <span class="row-text">
              <span class="row-title">{{ row.rule.project.name|default:_("All projects") }}</span>
              <small>{{ row.trigger }} · {{ row.recipients|join:", "|default:_("Every project manager and admin") }}</small>
            </span>
            {% if row.rule.project %}
              <button class="link-button text-danger" hx-post="{% url 'alerts:delete_rule' row.rule.id %}" hx-confirm="{% translate 'Delete this rule?' %} {% translate 'This project goes back to the rule for all projects.' %}">{% translate "Delete" %}</button>
            {% endif %}
            <button id="edit-{{ row.rule.id }}" class="link-button" {% dialog_attributes edit_url %}>{% translate "Edit" %}</button>
            {% if row.rule.enabled %}{% translate "On" context "alert rule" as state %}{% chip state "success" %}
            {% else %}{% translate "Off" context "alert rule" as state %}{% chip state %}{% endif %}
          </li>
        {% endfor %}
      </ul>
    </section>
  {% endfor %}
{% endblock %}
