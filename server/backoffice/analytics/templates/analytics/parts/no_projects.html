{% url "projects:index" as projects_url %}
<div class="card">
  {% empty_state "helmet-safety" _("No projects yet") _("This page fills in by itself once a crew works on a project.") url=projects_url action=_("Go to Projects") %}
</div>
