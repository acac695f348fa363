{% extends "alerts/layout.html" %}

{% block subtitle %}
  <span id="unread-count" data-live="alerts">{% blocktranslate count count=unread_count %}{{ count }} unread alert{% plural %}{{ count }} unread alerts{% endblocktranslate %}</span>
{% endblock %}

{% block actions %}
  {% include "office/parts/live_status.html" %}
  <button id="mark-all-read" class="button" data-live="alerts" hx-post="{% url 'alerts:mark_all_read' %}" {% if not unread_count %}disabled{% endif %}>{% icon "check-double" %}{% translate "Mark all as read" %}</button>
{% endblock %}

{% block filters %}<form class="filters" {% filter_attributes %}>{{ form }}</form>{% endblock %}

{% block results %}
  <div id="results" class="stack" data-live="alerts">
    {% if rows %}
      <ul class="card rows">
        {% for alert, label, message in rows %}
          <li class="row alert-row{% if alert.is_unread %} unread{% endif %}">
            {% if alert.resolved_at %}{% icon_tile label.icon "neutral" %}{% else %}{% icon_tile label.icon label.tone %}{% endif %}
            <span class="row-text">
              <button class="row-title stretched-link" hx-post="{% url 'alerts:open' alert.id %}">{{ message }}</button>
              <small>{{ label.name }} · {{ alert.occurred_at|weekday_date|capfirst }}, {{ alert.occurred_at|clock_time }}</small>
            </span>
            {% if alert.resolved_at %}
              {% translate "Resolved" context "alert" as status %}{% chip status "success" icon="check" %}
            {% elif alert.is_unread %}
              {% chip _("Unread") "primary" %}
            {% endif %}
          </li>
        {% endfor %}
      </ul>
      {% pagination page %}
    {% elif is_filtered %}
      <div class="card">{% empty_state "filter" _("No alerts match") _("Try another type, project or person.") url=request.path action=_("Clear filters") %}</div>
    {% else %}
      <div class="card">{% empty_state "bell" _("No alerts yet") _("Late starts, overtime and clock-in trouble show up here as they happen. Choose who hears about them under Rules.") %}</div>
    {% endif %}
  </div>
{% endblock %}
