<section class="card setup-checklist" aria-labelledby="setup-title">
  <div class="section-header">
    <h2 id="setup-title">{% translate "Set up Hourbeam" %}</h2>
    <span class="muted">{% blocktranslate with part=done_step_count total=setup_steps|length %}{{ part }} of {{ total }}{% endblocktranslate %}</span>
  </div>
  <progress value="{{ done_step_count }}" max="{{ setup_steps|length }}" aria-hidden="true"></progress>
  <ol class="rows">
    {% for step in setup_steps %}
      <li class="row">
        {% if step.is_done %}
          <span class="icon-tile tone-success" role="img" aria-label="{% translate 'Done' %}">{% icon "check" %}</span>
        {% else %}
          <span class="icon-tile tone-primary">{{ forloop.counter }}</span>
        {% endif %}
        <span class="row-text"><span class="row-title">{{ step.title }}</span><small>{{ step.description }}</small></span>
        {% if step.url %}<a class="link-button" href="{{ step.url }}">{{ step.action }}{% icon "chevron-right" %}</a>{% endif %}
      </li>
    {% endfor %}
  </ol>
</section>
