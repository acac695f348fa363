{% extends "office/base.html" %}

{% block title %}{% translate "Near overtime" %}{% endblock %}
{% block subtitle %}{% blocktranslate with duration=week.near_overtime_minutes|duration %}People with {{ duration }} or more this week, counting shifts in progress.{% endblocktranslate %}{% endblock %}
{% block breadcrumb %}<a href="{% url 'today:index' %}">{% icon "chevron-left" %}{% translate "Today" %}</a>{% endblock %}
{% block actions %}{% include "office/parts/live_status.html" %}{% endblock %}

{% block content %}
  <div id="results" class="stack" data-live="alerts timeEntries">
    {% if rows %}
      <ul class="card rows">
        {% for person, worked_minutes, difference_minutes in rows %}
          {% url "timesheets:time_card" person.id as time_card_url %}
          <li class="row">
            <span class="row-text">{% person person url=time_card_url %}</span>
            {% if worked_minutes > week.limit_minutes %}
              {% blocktranslate with duration=difference_minutes|duration asvar label %}{{ duration }} over the weekly limit{% endblocktranslate %}
              {% chip label "danger" %}
            {% else %}
              {% blocktranslate with duration=difference_minutes|duration asvar label %}{{ duration }} to the weekly limit{% endblocktranslate %}
              {% chip label "warning" %}
            {% endif %}
            <strong class="numeric week-total">{{ worked_minutes|duration }}</strong>
          </li>
        {% endfor %}
      </ul>
      {% pagination page %}
    {% else %}
      <div class="card">{% empty_state "hourglass-half" _("Nobody is near overtime") %}</div>
    {% endif %}
  </div>
{% endblock %}
