<div class="empty-state">
  {% icon_tile icon %}
  <p class="empty-state-title">{{ title }}</p>
  {% if text %}<p class="muted">{{ text }}</p>{% endif %}
  {% if url %}<a class="button primary" href="{{ url }}">{{ action }}</a>{% endif %}
</div>
