{% extends "office/base.html" %}

{% block title %}{% translate "Photos" %}{% endblock %}
{% block subtitle %}{% translate "What the crews photographed, newest first." %}{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'photos/photos.css' %}">{% endblock %}
{% block actions %}{% include "office/parts/live_status.html" %}{% endblock %}

{% block content %}
  <form class="filters" {% filter_attributes %}>{% for field in filter_form %}{{ field.as_field_group }}{% endfor %}</form>

  <div id="results" class="stack" data-live="photos">
    {% include "office/forms/errors.html" with form=filter_form %}
    {% if page %}
      <div class="section-header">
        <p class="muted">{% blocktranslate count count=page.paginator.count with total=page.paginator.count|floatformat:"g" %}{{ total }} photo{% plural %}{{ total }} photos{% endblocktranslate %}</p>
        <a class="button small" href="{% url 'photos:archive' %}{% querystring page=None %}">{% icon "download" %}{% translate "Download ZIP" %}</a>
      </div>
      {% querystring as link_query %}
      {% include "photos/parts/photo_grid.html" with photos=page has_captions=True %}
      {% pagination page %}
    {% elif filter_form.has_changed %}
      <div class="card">{% empty_state "camera" _("No photos match these filters") url=request.path action=_("Clear filters") %}</div>
    {% else %}
      <div class="card">{% empty_state "camera" _("No photos yet") _("Photos taken in the app appear here as soon as they sync.") %}</div>
    {% endif %}
  </div>
{% endblock %}
