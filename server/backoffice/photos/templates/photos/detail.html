{% extends "office/base.html" %}

{% block title %}{{ photo.project.name }}{% endblock %}
{% block subtitle %}{% blocktranslate with time=photo.taken_at|date_time %}Photo from {{ time }}{% endblocktranslate %}{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'photos/photos.css' %}">{% endblock %}
{% block breadcrumb %}<a href="{% url 'photos:index' %}{% querystring %}">{% icon "chevron-left" %}{% translate "Photos" %}</a>{% endblock %}

{% block actions %}
  {% if newer_photo %}<a class="button" rel="prev" href="{% url 'photos:detail' newer_photo.id %}{% querystring %}">{% icon "chevron-left" %}{% translate "Newer photo" %}</a>
  {% else %}<button class="button" disabled>{% icon "chevron-left" %}{% translate "Newer photo" %}</button>{% endif %}
  {% if older_photo %}<a class="button" rel="next" href="{% url 'photos:detail' older_photo.id %}{% querystring %}">{% translate "Older photo" %}{% icon "chevron-right" %}</a>
  {% else %}<button class="button" disabled>{% translate "Older photo" %}{% icon "chevron-right" %}</button>{% endif %}
{% endblock %}

{% block content %}
  <div id="photo" class="photo-comparison" data-live="photos">
    {% if photo.original %}
      {% url "photos:original" photo.id as url %}
      {% include "photos/parts/figure.html" with title=_("Original") %}
    {% elif photo.is_discarded %}
      <div class="card">{% empty_state "trash-can" _("Deleted before it was sent") %}</div>
    {% else %}
      <div class="card">{% empty_state "cloud-arrow-up" _("Still uploading") _("The image appears here once the phone has a signal.") %}</div>
    {% endif %}
    {% if photo.annotated %}
      {% url "photos:annotated" photo.id as url %}
      {% include "photos/parts/figure.html" with title=_("Marked up") file_suffix="-annotated" %}
    {% endif %}

    <dl class="card details">
      <dt>{% translate "Category" %}</dt>
      <dd>{% include "photos/parts/category_chip.html" %}</dd>
      {% if photo.note %}<dt>{% translate "Note" %}</dt><dd class="multiline">{{ photo.note }}</dd>{% endif %}
      <dt>{% translate "Taken by" %}</dt>
      <dd>{{ photo.user.full_name }}</dd>
      {% if photo.annotated_by %}<dt>{% translate "Marked up by" %}</dt><dd>{{ photo.annotated_by.full_name }}</dd>{% endif %}
      <dt>{% translate "Date and time" %}</dt>
      <dd>
        {{ photo.taken_at|date_time }}
        {% if photo.is_imported %}<br><small>{% translate "This is when the photo was imported. It may have been taken earlier." %}</small>{% endif %}
      </dd>
      <dt>{% translate "GPS position" %}</dt>
      <dd>{% if photo.lat is None %}{% translate "No position" %}{% else %}{{ photo.lat|floatformat:5 }}, {{ photo.lng|floatformat:5 }}{% endif %}</dd>
    </dl>
  </div>
{% endblock %}
