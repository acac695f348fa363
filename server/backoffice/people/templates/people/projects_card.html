<section>
  <div class="section-header">
    <h2>{% translate "Projects" %}</h2>
    {% if not person.deactivated_at %}
      {% url "people:projects" person.id as projects_url %}
      <button id="assign-projects" class="link-button" {% dialog_attributes projects_url %}>{% translate "Change projects" %}</button>
    {% endif %}
  </div>
  <ul class="card rows">
    {% for project in projects %}
      <li class="row">
        {% icon_tile "helmet-safety" %}
        <span class="row-text"><a class="row-title" href="{% url 'projects:detail' project.id %}">{{ project.name }}</a><small>{{ project.code }}</small></span>
        {% if project.closed_at %}{% translate "Closed" context "project" as closed_label %}{% chip closed_label %}{% endif %}
      </li>
    {% empty %}
      <li class="row muted">{% translate "Not on any project, so they cannot clock in." %}</li>
    {% endfor %}
  </ul>
</section>
