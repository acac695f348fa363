<div class="section-header">
  <h2>{{ heading }}</h2>
  {% url route project.id as dialog_url %}
  <button id="{{ route|slugify }}" class="link-button" {% dialog_attributes dialog_url %}>{{ action }}</button>
</div>
