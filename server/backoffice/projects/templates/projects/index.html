{% extends "office/base.html" %}
{% load projects %}

{% block title %}{% translate "Projects" %}{% endblock %}
{% block subtitle %}{% if has_projects %}{% translate "An admin adds a project in the app, where its pin is set on the map." %}{% endif %}{% endblock %}

{% block content %}
  {% if has_projects %}<form class="filters" {% filter_attributes %}>{{ form }}</form>{% endif %}
  <div id="results" class="stack">
    <div class="card table-card">
      {% if page %}
        <table>
          <thead>
            <tr>
              <th>{% translate "Project" %}</th>
              <th>{% translate "Customer" %}</th>
              <th>{% translate "Schedule" %}</th>
              <th class="numeric">{% translate "Radius" %}</th>
              <th class="numeric">{% translate "Crew" %}</th>
            </tr>
          </thead>
          <tbody>
            {% for project in page %}
              <tr>
                <th scope="row">
                  <span class="person">
                    {% icon_tile "helmet-safety" project.closed_at|yesno:"neutral,primary" %}
                    <span class="row-text"><a class="row-title" href="{% url 'projects:detail' project.id %}">{{ project.name }}</a><small>{{ project.code }}</small></span>
                  </span>
                </th>
                <td>{{ project.customer_name|default:"–" }}</td>
                <td><span class="row-text">{{ project.shift_start|clock_time }}<small>{{ project.workdays|workdays }}</small></span></td>
                <td class="numeric">{{ project.radius_m|floatformat:"g" }} m</td>
                <td class="numeric">{{ project.crew_count|floatformat:"g" }}</td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
      {% elif has_projects and form.has_changed %}
        {% empty_state "magnifying-glass" _("No projects match") _("Try another name, or change the filters.") request.path _("Clear filters") %}
      {% elif has_projects %}
        {% empty_state "box-archive" _("Every project is closed") url="?status=closed" action=_("Closed projects") %}
      {% else %}
        {% empty_state "helmet-safety" _("No projects yet") _("In the Hourbeam app, an admin opens More, then Projects, and sets the pin on the map. The project then appears here.") %}
      {% endif %}
    </div>
    {% pagination page %}
  </div>
{% endblock %}
