from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status, viewsets
from rest_framework.authtoken.models import Token
from rest_framework.decorators import action
from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import serializers
from accounts.authentication import get_actor
from accounts.services import overtime_rules, sign_in
from accounts.services.company import update_company
from common.validation import validate_input


class EmailCodeView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(request=serializers.EmailCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        sign_in.send_email_code(**validate_input(serializers.EmailCodeSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyCodeView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(request=serializers.VerifyCodeSerializer, responses=serializers.TokenSerializer)
    def post(self, request: Request) -> Response:
        user = sign_in.verify_code(**validate_input(serializers.VerifyCodeSerializer, request.data))
        token, _ = Token.objects.get_or_create(user=user)
        return Response(serializers.TokenSerializer(token).data)


class SignOutView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        sign_in.sign_out(actor=get_actor(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CompanyView(APIView):
    @extend_schema(responses=serializers.CompanySerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.CompanySerializer(get_actor(request).get_company()).data)

    @extend_schema(request=serializers.CompanySettingsSerializer, responses=serializers.CompanySerializer)
    def patch(self, request: Request) -> Response:
        changes = validate_input(serializers.CompanySettingsSerializer, request.data, partial=True)
        return Response(serializers.CompanySerializer(update_company(actor=get_actor(request), **changes)).data)


class OvertimeRuleViewSet(viewsets.ViewSet):
    lookup_value_converter = "uuid"

    @extend_schema(request=serializers.OvertimeRuleInputSerializer, responses={201: serializers.OvertimeRuleSerializer})
    def create(self, request: Request) -> Response:
        fields = validate_input(serializers.OvertimeRuleInputSerializer, request.data)
        limits = overtime_rules.OvertimeLimits(**fields.pop("limits", {}))
        rule = overtime_rules.set_overtime_rule(actor=get_actor(request), limits=limits, **fields)
        return Response(serializers.OvertimeRuleSerializer(rule).data, status=status.HTTP_201_CREATED)

    @extend_schema(responses={204: None})
    def destroy(self, request: Request, pk: UUID) -> Response:
        overtime_rules.cancel_overtime_rule(actor=get_actor(request), rule_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses=serializers.OvertimePresetsSerializer)
    @action(detail=False, url_path="presets")
    def list_presets(self, request: Request) -> Response:
        return Response(serializers.OvertimePresetsSerializer(overtime_rules.OVERTIME_PRESETS).data)
