<div class="card stat-tile">
  <strong class="stat-value{% if tone %} text-{{ tone }}{% endif %}">{{ value }}</strong>
  {% if url %}<a class="stretched-link" href="{{ url }}">{{ label }}</a>{% else %}<span>{{ label }}</span>{% endif %}
  {% if note %}<small>{{ note }}</small>{% endif %}
</div>
