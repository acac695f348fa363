{% if total_count > rows|length %}
  <p class="muted">{% blocktranslate with shown=rows|length total=total_count|floatformat:"g" %}Showing the first {{ shown }} of {{ total }}.{% endblocktranslate %}</p>
{% endif %}
