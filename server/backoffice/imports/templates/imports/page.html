{% extends "office/base.html" %}

{% block head %}
  <link rel="stylesheet" href="{% static 'imports/imports.css' %}">
  <script src="{% static 'imports/fileInput.js' %}" type="module" blocking="render"></script>
{% endblock %}

{% block subtitle %}{% translate "You see a preview first. Nothing is saved until you confirm it." %}{% endblock %}

{% block content %}
  <form class="stack import-form" hx-post="{{ request.path }}" hx-encoding="multipart/form-data" hx-trigger="submit, change from:#id_file" hx-target="#import-result" novalidate>
    <div class="columns">
      <div class="card stack">
        {{ form.file.as_field_group }}
        <small>{% blocktranslate with row_count=max_row_count|floatformat:"g" %}Excel (.xlsx) or CSV, up to {{ max_megabytes }} MB and {{ row_count }} rows.{% endblocktranslate %}</small>
      </div>
      <section class="card stack">
        <h2>{% translate "What the file needs" %}</h2>
        {% block instructions %}{% endblock %}
        <div class="cluster">
          <a class="button small" href="template.xlsx">{% icon "download" %}{% translate "Excel template" %}</a>
          <a class="button small" href="template.csv">{% icon "download" %}{% translate "CSV template" %}</a>
        </div>
      </section>
    </div>
    <p class="notice tone-primary import-progress" role="status">{% icon "hourglass-half" %}{% translate "Working on the file…" %}</p>
    <div id="import-result" class="stack"></div>
    <template id="size-error" data-max-megabytes="{{ max_megabytes }}">{% include "imports/file_error.html" with message=size_error %}</template>
  </form>
{% endblock %}
