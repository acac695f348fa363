<section id="action-items" data-live="nailReports tickets timeEntries" aria-labelledby="action-items-title">
  <div class="section-header">
    <h2 id="action-items-title">{% translate "Needs you" %}</h2>
    <a href="{% url 'review:index' %}">{% translate "Open review" %}</a>
  </div>
  <ul class="card rows">
    {% for item in action_items %}
      <li class="row">
        {% icon_tile item.icon item.tone %}
        <span class="row-text">
          <span id="action-item-{{ forloop.counter }}" class="row-title">{{ item.title }}</span>
          <small>{% for detail in item.details %}{% if detail and not forloop.first %} · {% endif %}{{ detail|truncatechars:100 }}{% endfor %}</small>
        </span>
        <a href="{{ item.url }}" aria-describedby="action-item-{{ forloop.counter }}">{{ item.action }}</a>
      </li>
    {% empty %}
      <li>{% empty_state "circle-check" _("Nothing is waiting for you") _("Flagged time, signed tickets and failed nailing show up here.") %}</li>
    {% endfor %}
    {% if overflow_links %}
      <li class="row overflow-links">
        <span class="muted">{% translate "See all:" %}</span>
        {% for link in overflow_links %}<a href="{{ link.url }}">{{ link.label }} ({{ link.record_count|floatformat:"g" }})</a>{% endfor %}
      </li>
    {% endif %}
  </ul>
</section>
