<nav class="segmented" aria-label="{% translate 'Rates and codes' %}">
  <a href="{% url 'rates:index' %}" {% if request.resolver_match.url_name == "index" %}aria-current="page"{% endif %}>{% translate "Rate classes" %}</a>
  <a href="{% url 'rates:cost_codes' %}" {% if request.resolver_match.url_name == "cost_codes" %}aria-current="page"{% endif %}>{% translate "Cost codes" %}</a>
</nav>
