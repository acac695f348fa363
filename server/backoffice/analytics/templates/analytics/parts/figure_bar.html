<a class="figure-bar" href="{{ url }}">
  <span>{{ label }}</span>
  <strong>{{ value_label }}</strong>
  <svg class="{{ color_class|default:'text-primary' }}" height="8" aria-hidden="true">
    <rect width="{% widthratio value|default:0 max_value 100 %}%" height="8" rx="4"/>
  </svg>
</a>
