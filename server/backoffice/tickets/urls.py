from django.urls import path

from backoffice.tickets import views

app_name = "tickets"

urlpatterns = [
    path("", views.list_tickets, name="index"),
    path("<uuid:ticket_id>/", views.show_ticket, name="detail"),
    path("<uuid:ticket_id>/approve/", views.approve_ticket, name="approve"),
    path("<uuid:ticket_id>/totals/", views.preview_totals, name="totals"),
    path("<uuid:ticket_id>/reject/", views.reject_ticket, name="reject"),
    path("<uuid:ticket_id>/email/", views.email_pdf, name="email"),
    path("<uuid:ticket_id>/pdf/", views.download_pdf, name="pdf"),
    path("<uuid:ticket_id>/signature/", views.download_signature, name="signature"),
]
