"""Invitations to join a company. The mailed link proves that the recipient owns the address."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.auth.hashing import compute_keyed_hash, hash_password
from fixlane.auth.permissions import Permission
from fixlane.auth.queries import find_user
from fixlane.companies.schemas import InvitationAcceptance, InvitationCreate, InvitationRead
from fixlane.companies.service import lock_company
from fixlane.companies.team import resolve_store_ids
from fixlane.core.clock import get_current_time
from fixlane.core.errors import ConflictError, InvalidFieldError, NotFoundError
from fixlane.core.mail import Mail, compose_mail
from fixlane.core.settings import Settings
from fixlane.models.companies import Company, Invitation, StoreMembership, User

INVITATION_LIFETIME = timedelta(days=7)


def select_visible_invitations(context: AuthContext) -> SelectOfScalar[Invitation]:
    context.require_permission(Permission.MANAGE_COMPANY)
    return select(Invitation).where(Invitation.company_id == context.company_id)


async def list_invitations(session: AsyncSession, context: AuthContext) -> list[InvitationRead]:
    rows = await session.exec(select_visible_invitations(context).order_by(col(Invitation.name)))
    return [InvitationRead.model_validate(invitation) for invitation in rows]


async def create_invitation(
    session: AsyncSession, settings: Settings, context: AuthContext, body: InvitationCreate
) -> Mail:
    """Replace an earlier invitation to the same email. Return the mail to send after the commit."""
    company = await lock_company(session, context)
    store_ids = resolve_store_ids(context, body)
    # An account in another company is reported only to the recipient, on acceptance.
    user = await find_user(session, body.email)
    if user is not None and user.company_id == company.id:
        raise InvalidFieldError("email", "already_member", "email belongs to a team member.")

    statement = select_visible_invitations(context).where(Invitation.email == body.email)
    if previous_invitation := (await session.exec(statement)).first():
        await session.delete(previous_invitation)
        await session.flush()
    token = secrets.token_urlsafe()
    session.add(
        Invitation(
            **body.model_dump(exclude={"store_ids"}),
            company_id=company.id,
            store_ids=store_ids,
            token_hash=_hash_token(settings, token),
            expires_at=get_current_time() + INVITATION_LIFETIME,
        )
    )
    return compose_mail(
        company.locale,
        body.email,
        "companies.invitation",
        name=body.name,
        company=company.name,
        inviter=(await session.get_one(User, context.user_id)).name,
        url=f"{str(settings.public_url).rstrip('/')}/invitations/{token}",
    )


async def renew_invitation(
    session: AsyncSession, settings: Settings, context: AuthContext, invitation_id: UUID
) -> Mail:
    body = InvitationCreate.model_validate(await get_invitation(session, context, invitation_id))
    return await create_invitation(session, settings, context, body)


async def cancel_invitation(
    session: AsyncSession, context: AuthContext, invitation_id: UUID
) -> None:
    await session.delete(await get_invitation(session, context, invitation_id))


async def lock_open_invitation(
    session: AsyncSession, settings: Settings, token: str
) -> tuple[Invitation, Company]:
    statement = (
        select(Invitation, Company)
        .join(Company)
        .where(
            Invitation.token_hash == _hash_token(settings, token),
            Invitation.expires_at > get_current_time(),
        )
        .with_for_update(of=Invitation)
    )
    row = (await session.exec(statement)).first()
    if row is None:
        raise NotFoundError("Invitation", "with this token")
    return row


async def accept_invitation(
    session: AsyncSession, settings: Settings, token: str, body: InvitationAcceptance
) -> User:
    password_hash = await hash_password(body.password)
    invitation, company = await lock_open_invitation(session, settings, token)
    if await find_user(session, invitation.email):
        raise ConflictError("email_taken", "The invited email already has an account.")
    user = User(
        company_id=company.id,
        name=body.name,
        email=invitation.email,
        password_hash=password_hash,
        role=invitation.role,
        commission_pct=invitation.commission_pct,
    )
    session.add(user)
    await session.flush()
    session.add_all(
        StoreMembership(user_id=user.id, store_id=store_id) for store_id in invitation.store_ids
    )
    await session.delete(invitation)
    return user


async def get_invitation(
    session: AsyncSession, context: AuthContext, invitation_id: UUID
) -> Invitation:
    statement = select_visible_invitations(context).where(Invitation.id == invitation_id)
    invitation = (await session.exec(statement)).first()
    if invitation is None:
        raise NotFoundError("Invitation", invitation_id)
    return invitation


def _hash_token(settings: Settings, token: str) -> str:
    return compute_keyed_hash(settings, "invitation", token)
